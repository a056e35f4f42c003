import { getCountry } from 'react-native-localize';

export const locale = {
  /** Returns the phone's ISO 3166-1 region, such as 'US'. */
  getRegionCode: () => getCountry(),
};
