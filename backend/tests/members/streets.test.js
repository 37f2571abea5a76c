import { describe, expect, it } from 'vitest';
import { REGIONS } from '../../shared/regions.js';
import { applyLeadingRegion } from '../../shared/streets.js';

const ADDRESS = { postcode: '106409', city: '臺北市', district: '大安區' };

describe('applyLeadingRegion', () => {
  it.each([
    ['802721 高雄市苓雅區', '802721', '高雄市', '苓雅區'],
    ['苓雅區', '802', '高雄市', '苓雅區'],
    ['信義區', '110', '臺北市', '信義區'],
    ['桃園縣中壢市', '320', '桃園市', '中壢區'],
    ['台北市大安區', '106409', '臺北市', '大安區'],
  ])('reads %s as %s %s%s', (prefix, postcode, city, district) => {
    const address = applyLeadingRegion({ ...ADDRESS, street: `${prefix}中山路2號` });

    expect(address).toEqual({ postcode, city, district, street: '中山路2號' });
  });

  it('reads the full name of every district', () => {
    const addresses = REGIONS.map(({ postcode, city, district }) => ({
      postcode,
      city,
      district,
      street: '中山路2號',
    }));

    const results = addresses.map((address) =>
      applyLeadingRegion({ ...ADDRESS, street: Object.values(address).join('') }),
    );

    expect(results).toEqual(addresses);
  });

  it.each(['新竹市自由路10號', '東區崇德路1號', '新竹市場2號'])('leaves %s, which names no one district', (street) => {
    expect(applyLeadingRegion({ ...ADDRESS, street })).toEqual({ ...ADDRESS, street });
  });
});
