import {BehaviorSubject, distinctUntilChanged, skip} from 'rxjs';

export type Unsubscribe = () => void;

/** Holds a value and calls its listeners when, and only when, it changes. */
export const createObservableValue = <Value>(initialValue: Value) => {
  const subject = new BehaviorSubject(initialValue);
  return {
    getValue: () => subject.getValue(),
    setValue: (value: Value) => subject.next(value),
    subscribe: (listener: (value: Value) => void): Unsubscribe => {
      const subscription = subject
        .pipe(distinctUntilChanged(), skip(1))
        .subscribe(listener);
      return () => subscription.unsubscribe();
    },
  };
};
