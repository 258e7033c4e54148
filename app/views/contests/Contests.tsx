export const Contests = () => null;
