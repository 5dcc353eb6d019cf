import { Platform } from "react-native";
import Config from "react-native-config";

import { createNetworkTransport } from "../../api/networkTransport";
import type { ApiTransport } from "../ApiTransport";

function readBaseUrl(): string {
  const configuredUrl = (Config.API_URL ?? "").replace(/\/$/, "");
  if (__DEV__) {
    // The Android emulator reaches its host computer at 10.0.2.2.
    const host = Platform.OS === "android" ? "10.0.2.2" : "127.0.0.1";
    return configuredUrl || `http://${host}:8000`;
  }
  if (!configuredUrl.startsWith("https://")) {
    throw new Error(
      `API_URL must start with https:// in a release build, but it is "${configuredUrl}"`,
    );
  }
  return configuredUrl;
}

export function createNativeApiTransport(): ApiTransport {
  return createNetworkTransport(readBaseUrl());
}
