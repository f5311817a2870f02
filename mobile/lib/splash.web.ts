/** `public/index.html` draws the splash, which covers the page until a screen's code has arrived. */
export const removeWebSplash = (): void => document.getElementById('splash')?.remove();
