import type {PropsWithChildren} from 'react';

export const TripProvider = ({children}: PropsWithChildren) => children;
