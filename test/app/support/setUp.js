import { format } from "node:util";
import { cleanup } from "@testing-library/react-native";
import { UIManager } from "react-native";
import { START_TIME } from "../../standIns/classroom.js";
import { flushUpdates } from "./actions.js";
import { resetDevice } from "./device.js";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-safe-area-context", () => ({
  ...require("react-native-safe-area-context/jest/mock").default,
  initialWindowMetrics: require("./nativeModules.js").WINDOW_METRICS,
}));
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual("react-native/Libraries/TurboModule/TurboModuleRegistry");
  return {
    ...registry,
    getEnforcing: (name) =>
      /^RNC\w+Picker$/.test(name)
        ? require("./nativeModules.js").androidDateTimePicker
        : registry.getEnforcing(name),
  };
});
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-secure-store", () => require("./nativeModules.js").secureStore);
jest.mock("expo-image-picker", () => require("./nativeModules.js").imagePicker);
jest.mock("expo-image-manipulator", () => require("./nativeModules.js").imageManipulator);
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

// react-native-screens logs an error unless its native view is registered.
UIManager.getViewManagerConfig.mockImplementation((name) =>
  name === "RNSScreen" ? {} : undefined,
);

const consoleMessages = [];
for (const level of ["error", "warn"])
  jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME), doNotFake: ["nextTick", "queueMicrotask"] });
  jest.clearAllMocks();
  return resetDevice();
});

afterEach(async () => {
  cleanup();
  await flushUpdates();
  jest.clearAllTimers();
  expect(consoleMessages.splice(0)).toEqual([]);
});
