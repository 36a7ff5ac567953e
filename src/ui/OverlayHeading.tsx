import { type ReactNode, useEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';

import { Text, type TextProps } from './Text';
import { useServices } from '../services/ServicesContext';

/** The heading of a dialog or a sheet. It takes a screen reader's focus from the covered screen. */
export function OverlayHeading({
  children,
  ...props
}: TextProps & { children: string }): ReactNode {
  const { screenReader } = useServices();
  const headingRef = useRef<NativeText>(null);

  useEffect(() => {
    if (headingRef.current !== null) {
      screenReader.moveFocus(headingRef.current);
    }
  }, [screenReader, children]);

  return (
    <Text ref={headingRef} accessible role="heading" {...props}>
      {children}
    </Text>
  );
}
