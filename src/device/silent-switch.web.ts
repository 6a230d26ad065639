/** A browser has no say over the silent switch, so expo-audio stays out of the web build. */
export async function speakInSilentMode(): Promise<void> {}
