-- Rows as release 1.0.0 stored them, at 10:00 on 2026-07-15 in Taipei. They fit 0000_initial_schema.sql.
-- Do not adapt them to a later schema: converting them is the job of that schema's migration.

-- The national ID is A123456789, hashed with the key in dev/dev.env. The password is test-password.
insert into people (user_ref, national_id_hash, masked_national_id, is_foreign_or_entity, name, birth_date, username, password_hash) values
  ('P001', '2ed124433af9f2709b34f27fe5001232eadfa31eed352403a4ebd9b116207e7d', 'A12****789', false, '陳怡君', '1992-03-08', 'yichun', '$2b$04$L1R5erv8ihBFO3.7zUamYOJ0VKAN4Ma9R2m79Fqi6dJmkBJTUzwM6');

-- The token is first-release-token.
insert into sessions (token_hash, user_ref, mode, is_foreign_or_entity, expires_at) values
  ('1e6a5481b059d68ebfe6355e82d48dd0ac0e6f1036d32c497a3584fe8d7e3738', 'P001', 'member', false, '2026-07-15 10:25+08');

insert into preferences (user_ref, locale, push_opt_in, reminder_opt_in) values ('P001', 'en', false, true);

insert into addresses (user_ref, residence_address, work_address, updated_at) values (
  'P001',
  '{"postcode": "106", "city": "臺北市", "district": "大安區", "street": "復興南路一段 1 號"}',
  '{"postcode": "220", "city": "新北市", "district": "板橋區", "street": "縣民大道二段 7 號"}',
  '2026-07-10 09:00+08'
);

insert into vehicles (kind, plate, owner_ref, next_inspection, inspection_deadline) values
  ('car', 'BKR-2368', 'P001', '2026-08-01', '2026-09-01');

insert into tickets (ticket_no, owner_ref, plate, issued_at, place, offence, amount, due_date, updated_at) values
  ('T-UNPAID', 'P001', 'BKR-2368', '2026-06-20 14:30+08', '臺北市大安區', '違規停車', 600, '2026-07-20', '2026-07-01 03:00+08'),
  ('T-OPEN', 'P001', 'BKR-2368', '2026-06-21 14:30+08', '臺北市大安區', '違規停車', 900, '2026-08-21', '2026-07-01 03:00+08'),
  ('T-PAID', 'P001', 'BKR-2368', '2026-06-22 14:30+08', '臺北市大安區', '違規停車', 1200, '2026-08-22', '2026-07-01 03:00+08'),
  ('T-PAID-TWICE', 'P001', 'BKR-2368', '2026-06-23 14:30+08', '臺北市大安區', '闖紅燈', 1800, '2026-08-23', '2026-07-01 03:00+08'),
  ('T-NO-RECEIPT', 'P001', 'BKR-2368', '2026-06-24 14:30+08', '臺北市大安區', '超速', 1600, '2026-08-24', '2026-07-01 03:00+08'),
  ('T-WRONG-AMOUNT', 'P001', 'BKR-2368', '2026-06-25 14:30+08', '臺北市大安區', '超速', 2000, '2026-08-25', '2026-07-01 03:00+08');

insert into fuel_fees (id, owner_ref, kind, plate, year, amount, due_date, voided_at, updated_at) values
  ('F-OPEN', 'P001', 'car', 'BKR-2368', 2026, 6180, '2026-07-31', null, '2026-07-01 03:00+08'),
  ('F-PAID', 'P001', 'car', 'BKR-2368', 2025, 4800, '2025-07-31', null, '2026-07-01 03:00+08'),
  ('F-VOIDED', 'P001', 'motorcycle', 'MKD-0512', 2026, 450, '2026-07-31', '2026-07-12 00:00+08', '2026-07-12 03:00+08');

insert into payments (id, payer_ref, status, amount, unmatched_amount, receipt_no, paid_at, created_at, updated_at, reconcile_at, return_url, payment_url) values
  -- Open.
  ('00000000-0000-4000-8000-000000000001', 'P001', 'processing', 7080, null, null, null, '2026-07-15 09:55+08', '2026-07-15 09:55+08', '2026-07-15 10:05+08', 'luban://payment', 'https://pay.example.com/1'),
  -- Succeeded.
  ('00000000-0000-4000-8000-000000000002', 'P001', 'succeeded', 6000, null, 'R002', '2026-07-02 12:01+08', '2026-07-02 12:00+08', '2026-07-02 12:01+08', null, 'luban://payment', 'https://pay.example.com/2'),
  -- Two payments of one ticket. The second is due for a refund.
  ('00000000-0000-4000-8000-000000000003', 'P001', 'succeeded', 1800, null, 'R003', '2026-07-03 12:01+08', '2026-07-03 12:00+08', '2026-07-03 12:01+08', null, 'luban://payment', 'https://pay.example.com/3'),
  ('00000000-0000-4000-8000-000000000004', 'P001', 'succeeded', 1800, null, 'R004', '2026-07-03 12:05+08', '2026-07-03 11:50+08', '2026-07-03 12:05+08', null, 'luban://payment', 'https://pay.example.com/4'),
  -- The gateway reported no receipt number.
  ('00000000-0000-4000-8000-000000000005', 'P001', 'succeeded', 1600, null, null, '2026-07-05 12:01+08', '2026-07-05 12:00+08', '2026-07-05 12:01+08', null, 'luban://payment', 'https://pay.example.com/5'),
  -- The gateway charged 200 instead of 2,000.
  ('00000000-0000-4000-8000-000000000006', 'P001', 'failed', 2000, 200, 'R006', '2026-07-06 12:01+08', '2026-07-06 12:00+08', '2026-07-06 12:01+08', null, 'luban://payment', 'https://pay.example.com/6'),
  -- The authority voided the fuel fee after it was paid.
  ('00000000-0000-4000-8000-000000000007', 'P001', 'succeeded', 450, null, 'R007', '2026-07-07 12:01+08', '2026-07-07 12:00+08', '2026-07-07 12:01+08', null, 'luban://payment', 'https://pay.example.com/7');

insert into payment_items (id, payment_id, payer_ref, status, bill_type, bill_key, amount) values
  ('10000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000001', 'P001', 'processing', 'ticket', 'T-OPEN', 900),
  ('10000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', 'P001', 'processing', 'fuel_fee', 'F-OPEN', 6180),
  ('10000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000002', 'P001', 'succeeded', 'ticket', 'T-PAID', 1200),
  ('10000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000002', 'P001', 'succeeded', 'fuel_fee', 'F-PAID', 4800),
  ('10000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000003', 'P001', 'succeeded', 'ticket', 'T-PAID-TWICE', 1800),
  ('10000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000004', 'P001', 'succeeded', 'ticket', 'T-PAID-TWICE', 1800),
  ('10000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000005', 'P001', 'succeeded', 'ticket', 'T-NO-RECEIPT', 1600),
  ('10000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000006', 'P001', 'failed', 'ticket', 'T-WRONG-AMOUNT', 2000),
  ('10000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000007', 'P001', 'succeeded', 'fuel_fee', 'F-VOIDED', 450);

insert into offices (id, name, name_en, address, city, phone, lat, lng) values
  ('shilin', '士林監理站', 'Shilin Station', '臺北市士林區承德路5段80號', '臺北市', '02-2831-4155', 25.0951, 121.5141);

insert into slots (id, type, office_id, slot_start, capacity, booked_count, voided_at) values
  ('S-BOOKED', 'inspection', 'shilin', '2026-07-22 09:30+08', 3, 1, null),
  ('S-WITHDRAWN', 'licence_car', 'shilin', '2026-07-10 09:30+08', 3, 0, '2026-07-08 00:00+08'),
  ('S-ATTENDED', 'licence_moto', 'shilin', '2026-06-10 09:30+08', 3, 1, null);

insert into appointments (id, owner_ref, slot_id, type, kind, plate, status, cancellation_reason, created_at, updated_at) values
  ('20000000-0000-4000-8000-000000000001', 'P001', 'S-BOOKED', 'inspection', 'car', 'BKR-2368', 'booked', null, '2026-07-11 20:00+08', '2026-07-11 20:00+08'),
  ('20000000-0000-4000-8000-000000000002', 'P001', 'S-WITHDRAWN', 'licence_car', null, null, 'cancelled', 'slot_withdrawn', '2026-07-01 20:00+08', '2026-07-08 03:00+08'),
  ('20000000-0000-4000-8000-000000000003', 'P001', 'S-ATTENDED', 'licence_moto', null, null, 'attended', null, '2026-06-01 20:00+08', '2026-06-10 18:00+08');

insert into messages (id, owner_ref, title, title_en, body, body_en, event_start, screen, received_at, read, added_to_calendar) values
  (
    'ticket_due-c862aa25b0d57db4e27a58ef89ebe6d6', 'P001', '罰單即將到期', 'A ticket is due soon',
    '罰單 T-UNPAID 還有 NT$600 未繳，期限是 2026 年 7 月 20 日。逾期後罰鍰可能提高。',
    'NT$600 for ticket T-UNPAID is due on 20 July 2026. The fine may rise after that.',
    '2026-07-20 09:00+08', 'Tickets', '2026-07-13 09:00+08', false, false
  ),
  (
    'M001', 'P001', '道路安全講習', 'Road safety course', '請攜帶駕照。', 'Bring your licence.',
    '2026-07-25 14:00+08', null, '2026-07-09 09:00+08', true, true
  );
