/** A phone has every screen's code at hand, so its splash has already gone with `useBoot`. */
export const removeWebSplash = (): void => undefined;
