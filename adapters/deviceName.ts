import Constants from "expo-constants";

/** The model on Android ("Pixel 9"). iOS reports "iPhone", because the user's name for it needs an entitlement. */
export const deviceName = Constants.deviceName || "Phone";
