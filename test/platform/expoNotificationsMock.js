// Written out because Jest's automock loads the library, which requires its native module.

export const AndroidImportance = { LOW: 4 };
export const addNotificationResponseReceivedListener = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
