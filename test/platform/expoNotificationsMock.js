// Written out because Jest's automock loads the real module, which needs its native half.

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
