import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { getApiUrl } from "@/config/apiUrl";
import { createLocalPushChannel } from "./push/createLocalPushChannel";

registerRootComponent(
  createApp({ apiUrl: getApiUrl(), createPushChannel: createLocalPushChannel }),
);
