export const Trip = () => null;
