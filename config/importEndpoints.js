export const IMPORT_ENDPOINTS = {
  previews: "/admin/imports",
  template: "/admin/imports/template",
  export: "/admin/imports/export",
  progress: (id) => `/admin/imports/${id}`,
  apply: (id) => `/admin/imports/${id}/apply`,
};
