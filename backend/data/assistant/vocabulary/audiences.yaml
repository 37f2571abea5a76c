# Who is asking, where that changes the answer whatever the subject is.
foreigner: |
  外國人, 外籍, 外籍人士, 居留證, 移工, 外勞, 新住民, 外配, 陸配, 僑生, 留學生, 統一證號, 不是台灣人, 老外, 越南人,
  印尼人, 菲律賓人, 泰國人, 日本人, 韓國人, 美國人, 馬來西亞人, 香港人, 大陸人, 陸生, 外僑, 非本國, 沒有身分證,
  外國籍, 外國朋友, 外國學生, 國際學生, foreigner, foreign, foreign national, foreign resident, expat, arc, aprc,
  resident certificate, residence permit, resident card, alien, migrant, non citizen, not a citizen, not taiwanese,
  international student, im american, i am american, im british, i am british, im canadian, im australian,
  im japanese, im korean, im filipino, im indonesian, im vietnamese, non national, non taiwanese, immigrant,
  overseas student, resident id, gold card
company: |
  法人, 公司車, 公司的車, 公司名下, 公司行號, 公司帳號, 公司戶, 行號, 統編, 統一編號, 企業, 車隊, 公司, 商號, 工作室,
  機關團體, 事業單位, 營利事業, 有限公司, 股份有限公司, 協會, 基金會, company, business, corporate, corporation,
  legal entity, firm, fleet, tax id, organisation, organization, llc, ltd, enterprise, unified business number
