import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { createLocalPushChannel } from "./push/createLocalPushChannel";

registerRootComponent(
  createApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL, createPushChannel: createLocalPushChannel }),
);
