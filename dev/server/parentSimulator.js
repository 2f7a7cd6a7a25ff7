import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from "../sampleSchool/logins.js";
import { CLASSES, listParentAccounts } from "../sampleSchool/people.js";
import { PAGE_ROUTE_OPTIONS, registerPageRoutes } from "./pageRoutes.js";

export const PARENT_SIMULATOR_PATH = "/dev/parent";

function listSampleAccounts() {
  return {
    password: SAMPLE_PASSWORD,
    default_email: SAMPLE_LOGINS.parent.email,
    classes: CLASSES.map(({ label }) => ({
      label,
      parents: listParentAccounts(label).map(({ name, email, students }) => ({
        name,
        email,
        child_names: students.map((student) => student.name),
      })),
    })),
  };
}

// The page shares the API's origin, so it needs no CORS rule. These routes read no database.
async function registerSimulatorRoutes(app) {
  await registerPageRoutes(app, PARENT_SIMULATOR_PATH, "parent");
  app.get(`${PARENT_SIMULATOR_PATH}/accounts`, PAGE_ROUTE_OPTIONS, listSampleAccounts);
}

export const parentSimulatorFeature = { routes: [registerSimulatorRoutes] };
