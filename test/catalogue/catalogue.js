import { ADMIN_VIEWS, ARCHIVE_VIEWS, EMPTY_ADMIN_VIEWS } from "./adminViews.js";
import {
  CLASS_TEACHER_VIEWS,
  ERROR_VIEWS,
  LOADING_VIEWS,
  OFFLINE_VIEWS,
  SIGNED_OUT_VIEWS,
  SUBJECT_TEACHER_VIEWS,
  TAB_VIEWS,
} from "./teacherViews.js";

/**
 * Every screen, main dialog and state of the app. A group is one sign-in: `login` is a key of the
 * `logins` of startSampleSchool, and `network` a key of NETWORK_CONDITIONS.
 *
 * A view is `{ name, path, steps? }`. Each `:parameter` in `path` is a key of the school's
 * `pathParams`, and runStep lists the kinds of step.
 */
export const CATALOGUE = {
  signedOut: { views: SIGNED_OUT_VIEWS },
  classTeacher: { login: "classTeacher", views: CLASS_TEACHER_VIEWS },
  subjectTeacher: { login: "subjectTeacher", views: SUBJECT_TEACHER_VIEWS },
  admin: { login: "admin", views: ADMIN_VIEWS },
  archive: { login: "archivedSchoolAdmin", views: ARCHIVE_VIEWS },
  emptyClass: { login: "emptyClassTeacher", views: TAB_VIEWS },
  emptySchool: { login: "emptySchoolAdmin", views: EMPTY_ADMIN_VIEWS },
  loading: { login: "classTeacher", network: "stalled", views: LOADING_VIEWS },
  error: { login: "classTeacher", network: "failing", views: ERROR_VIEWS },
  offline: { login: "classTeacher", network: "offline", views: OFFLINE_VIEWS },
};
