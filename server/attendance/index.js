import { registerAttendanceRoutes } from "./routes.js";

export const attendanceFeature = { routes: [registerAttendanceRoutes] };
