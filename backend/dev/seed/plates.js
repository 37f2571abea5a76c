export const YIJUN_CAR_PLATE = 'BKR-2368';
export const YIJUN_MOTORCYCLE_PLATE = 'MAN-7351';
export const FLEET_PLATES = ['KLA-1021', 'KLA-1022', 'KLB-5830', 'KEC-9176', '568-ZK'];
export const RESIDENT_PLATE = 'BNT-5207';
export const COMPANY_PLATE = 'KPA-3319';
