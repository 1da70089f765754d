import { createContext } from 'react';

/** Translated accessible names of the controls that the design system adds itself. */
export const LabelsContext = createContext({ close: '' });
