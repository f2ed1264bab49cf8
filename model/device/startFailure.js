export const explainStartFailure = (error) => error.message;

export const retryStart = (start) => start();
