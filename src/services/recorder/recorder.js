export function createRecorder() {
  return { recoverRun: async () => {}, recordFixes: async () => {} };
}
