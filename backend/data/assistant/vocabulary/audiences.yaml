# Who is asking, where that changes the answer whatever the subject is.
foreigner: 外國人, 外籍, 外籍人士, 居留證, 移工, 外勞, 新住民, 外配, 陸配, 僑生, 留學生, 統一證號, 不是台灣人, 老外, foreigner, foreign, foreign national, foreign resident, expat, arc, aprc, resident certificate, residence permit, resident card, alien, migrant, non citizen, not a citizen, not taiwanese, international student
company: 法人, 公司車, 公司的車, 公司名下, 公司行號, 公司帳號, 公司戶, 行號, 統編, 統一編號, 企業, 車隊, 公司, company, business, corporate, corporation, legal entity, firm, fleet, tax id, organisation, organization
