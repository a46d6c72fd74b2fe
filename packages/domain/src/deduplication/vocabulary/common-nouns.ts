/** Nouns that a headline puts in the position of a name, as in "Insurer to pay $5 million". */
export const PARTY_DESCRIPTIONS = `adviser agency airline app automaker broker carrier chain
  charity clinic conglomerate consortium contractor couple dealer dealership dentist developer
  distributor drugmaker exchange executive founder giant hospice hospital importer insurer
  investor lab laboratory landlord lender maker manager manufacturer network nonprofit operator
  parent pharmacist pharmacy platform practice producer provider retailer rival subsidiary
  supplier system trader unit university utility`.split(/\s+/);

/** Ordinary words of these topics that are too recent or too specialized for the dictionary. */
export const TRADE_WORDS = `agentic antitrust biopharma biotech bitcoin blockchain chipmaker
  cyber cybercrime cybersecurity deepfake fintech influencer multibillion multistate oncology
  online opioid pharma phishing ransomware refinance robocall smartphone stablecoin tech telecom
  telehealth telemarketing telemedicine transnational website whistleblower`.split(/\s+/);

/** Words that are always capitalized but identify no party. */
export const CAPITALIZED_WORDS = `january february march april june july august september
  october november december monday tuesday wednesday thursday friday saturday sunday america
  american house president senate`.split(/\s+/);
