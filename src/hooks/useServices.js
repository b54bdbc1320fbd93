import {createContext, useContext} from 'react';

export const ServicesContext = createContext(null);

/** Returns the result of `createServices`. */
export const useServices = () => useContext(ServicesContext);
