export const APP_NAME = 'Hushwren';
