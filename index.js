import { registerRootComponent } from "expo";
import { createApp } from "@/app/createApp";
import { getApiUrl } from "@/config/apiUrl";

registerRootComponent(createApp({ apiUrl: getApiUrl() }));
