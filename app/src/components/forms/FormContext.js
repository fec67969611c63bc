import { createContext, useContext } from 'react';

export const FormContext = createContext();

/** The `fields` of the surrounding form, its `entity` if it has one, and whether it is `readOnly`. */
export const useFormDefinition = () => useContext(FormContext);
