import { shallow } from 'zustand/shallow';
import { BLANK_ADDRESS } from '../../utils/addressSchema';

/** Returns copies, because react-hook-form changes its values in place. */
export const getFormValues = ({ residenceAddress, workAddress }) => ({
  residenceAddress: { ...BLANK_ADDRESS, ...residenceAddress },
  workAddress: { ...BLANK_ADDRESS, ...workAddress },
});

/** Returns `[name, address]` for each address of `values` that differs from that of `baseValues`. */
export function listEditedAddresses(values, baseValues) {
  return Object.entries(values)
    .filter(([name, address]) => !shallow(address, baseValues[name]))
    .map(([name, address]) => [name, { ...address }]);
}
