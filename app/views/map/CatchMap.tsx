export const CatchMap = () => null;
