export const PhoneSignIn = () => null;
