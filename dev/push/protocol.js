export const PUSH_TOKEN_PATH = "/dev/push-token";
export const PUSH_FRAME_TYPE = "dev.push";
