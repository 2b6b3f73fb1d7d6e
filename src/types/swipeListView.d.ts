import type { ReactNode } from 'react';

// The library's types predate React 18, which removed the implicit `children` prop.
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- merged declarations need identical type parameters
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}
