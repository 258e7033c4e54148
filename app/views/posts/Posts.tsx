export const Posts = () => null;
