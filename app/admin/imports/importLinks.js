export const IMPORT_LINKS = { AdminImport: "import" };
