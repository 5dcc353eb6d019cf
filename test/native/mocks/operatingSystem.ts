import { Platform } from "react-native";

export const OPERATING_SYSTEMS = ["ios", "android"] as const;

export function setOperatingSystem(name: (typeof OPERATING_SYSTEMS)[number]) {
  Platform.OS = name;
}

export function isAndroid() {
  return Platform.OS === "android";
}

afterEach(() => setOperatingSystem("ios"));
