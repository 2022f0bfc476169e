export function connectRunFeedback() {}
