export const AccountListeners = () => null;
