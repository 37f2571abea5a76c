-- Imports that release 1.0.0 applied to the paid tickets of firstRelease.sql. They fit 0000_initial_schema.sql.

insert into people (user_ref, national_id_hash, masked_national_id, is_foreign_or_entity, name, birth_date) values
  ('P002', 'other-hash', 'B12****514', false, '張家豪', '1985-04-12');

-- Raised from 1,200, with the rest paid at a store.
update tickets set amount = 1700, paid_at = '2026-07-10 12:00+08', receipt_no = 'STORE-1' where ticket_no = 'T-PAID';

-- Confirmed with the authority's own number.
update tickets set paid_at = '2026-07-05 00:00+08', receipt_no = '55501' where ticket_no = 'T-NO-RECEIPT';

-- Reassigned with another plate and place.
update tickets set owner_ref = 'P002', plate = 'XYZ-9876', place = '高雄市苓雅區' where ticket_no = 'T-PAID-TWICE';
