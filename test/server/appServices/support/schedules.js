import fc from "fast-check";
import { ATTENDANCE_STATUSES } from "../../../../rules/attendance.js";
import {
  createPortalHandler,
  createServerErrorHandler,
  delayRequest,
  dropRequest,
  dropResponse,
  duplicateRequest,
  forwardRequest,
  hangRequest,
  limitToRoute,
} from "./faults.js";

const OUTBOX_ROUTE = /^(PUT \/attendance|POST \/(uploads|auth\/refresh|threads(\/.+\/messages)?))$/;

const REQUEST_FAULTS = {
  none: forwardRequest,
  drop: dropRequest,
  loseAck: dropResponse,
  duplicate: duplicateRequest,
  delay: delayRequest,
  serverError: createServerErrorHandler(503),
};

export const OUTAGE_HANDLERS = {
  drop: dropRequest,
  hang: hangRequest,
  portal: createPortalHandler(),
};

/** Applies one of `faultNames` to each of the outbox's next requests and message frames. */
export function injectFaults(network, faultNames) {
  const remainingFaults = [...faultNames];
  const takeFault = () => remainingFaults.shift() ?? "none";
  let frameFault = "none";

  network.handleRequest = limitToRoute(OUTBOX_ROUTE, (request) =>
    REQUEST_FAULTS[takeFault()](request),
  );
  network.handleFrame = ({ type }, forward) => {
    if (type === "message.send") {
      frameFault = takeFault();
      if (frameFault === "drop") return;
      if (frameFault === "duplicate") forward();
    }
    if (type !== "message.ack" || frameFault !== "loseAck") forward();
  };
}

function defineStep(weight, type, fields) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }),
  };
}

const editFields = {
  registerIndex: fc.oneof(fc.constant(0), fc.nat(1)),
  studentIndex: fc.nat(1),
  status: fc.constantFrom(...ATTENDANCE_STATUSES),
};

const injectFaultsStep = defineStep(4, "injectFaults", {
  faultNames: fc.array(fc.constantFrom(...Object.keys(REQUEST_FAULTS)), {
    minLength: 2,
    maxLength: 8,
  }),
  areSocketsBlocked: fc.boolean(),
});

const stepArbitrary = fc.oneof(
  defineStep(8, "sendMessage", { guardianIndex: fc.nat(1), hasPhoto: fc.boolean() }),
  defineStep(10, "saveOnPhone", {
    ...editFields,
    conflictChoice: fc.constantFrom("local", "remote"),
  }),
  defineStep(4, "saveOnOtherDevice", editFields),
  injectFaultsStep,
  defineStep(2, "goOffline", { outage: fc.constantFrom(...Object.keys(OUTAGE_HANDLERS)) }),
  defineStep(4, "wait", { seconds: fc.integer({ min: 1, max: 30 }) }),
  defineStep(1, "deliverDelayedRequests"),
  defineStep(2, "restartApp"),
  defineStep(2, "killAppWhileSending", { writeCount: fc.nat(3) }),
  defineStep(1, "restartServer"),
  defineStep(1, "expireAccessToken"),
  defineStep(1, "expireSignIn"),
  defineStep(1, "addStudent"),
);

/** A list of steps, each `{ type, ...fields }`, that starts on a faulty network. */
export const scheduleArbitrary = fc
  .tuple(
    injectFaultsStep.arbitrary,
    fc.array(stepArbitrary, { minLength: 10, maxLength: 30, size: "max" }),
  )
  .map((steps) => steps.flat());
