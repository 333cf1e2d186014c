const ENTRY_CLASSIFICATION_COLUMNS = `
    kind TEXT NOT NULL CHECK (kind IN ('expense', 'refund', 'income', 'businessIncome')),
    categoryId TEXT NOT NULL REFERENCES categories,
    paymentMethodId TEXT NOT NULL REFERENCES paymentMethods,
    accountId TEXT REFERENCES accounts,
    purpose TEXT CHECK (purpose IN ('living', 'business'))
      CHECK ((purpose IS NOT NULL) = (kind IN ('expense', 'refund')))`;

export const INITIAL_SCHEMA = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY,
    name TEXT CHECK (name <> ''),
    defaultKey TEXT UNIQUE,
    kind TEXT NOT NULL CHECK (kind IN ('expense', 'income')),
    isFood INTEGER NOT NULL CHECK (isFood IN (0, 1)),
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    importBatchId TEXT,
    CHECK (name IS NOT NULL OR defaultKey IS NOT NULL)
  ) STRICT`,

  `CREATE TABLE budgets (
    categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
    startMonth TEXT NOT NULL CHECK (startMonth LIKE '____-__'),
    amount INTEGER CHECK (amount BETWEEN 1 AND 999999999),
    PRIMARY KEY (categoryId, startMonth)
  ) STRICT`,

  `CREATE TABLE businessShares (
    year INTEGER NOT NULL,
    categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE,
    percentage INTEGER NOT NULL CHECK (percentage BETWEEN 1 AND 100),
    PRIMARY KEY (year, categoryId)
  ) STRICT`,

  `CREATE TABLE accounts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    openingBalance INTEGER NOT NULL,
    icon TEXT NOT NULL,
    color TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE paymentMethods (
    id TEXT PRIMARY KEY,
    name TEXT CHECK (name <> ''),
    defaultKey TEXT UNIQUE,
    defaultAccountId TEXT REFERENCES accounts ON DELETE SET NULL,
    sortOrder INTEGER NOT NULL,
    importBatchId TEXT,
    CHECK (name IS NOT NULL OR defaultKey IS NOT NULL)
  ) STRICT`,

  `CREATE TABLE presets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    amount INTEGER CHECK (amount BETWEEN 1 AND 999999999),
    ${ENTRY_CLASSIFICATION_COLUMNS},
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE fixedRules (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 999999999),
    ${ENTRY_CLASSIFICATION_COLUMNS},
    dayOfMonth INTEGER NOT NULL CHECK (dayOfMonth BETWEEN 1 AND 31),
    intervalMonths INTEGER NOT NULL CHECK (intervalMonths IN (1, 2, 3, 6, 12)),
    startMonth TEXT NOT NULL CHECK (startMonth LIKE '____-__'),
    lastPostedMonth TEXT CHECK (lastPostedMonth LIKE '____-__'),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    CHECK (kind <> 'refund')
  ) STRICT`,

  // searchText precedes the long columns, so that a search reads no overflow page.
  `CREATE TABLE receipts (
    id TEXT PRIMARY KEY,
    imageFileName TEXT,
    storeName TEXT,
    date TEXT CHECK (date IS date(date)),
    total INTEGER CHECK (total > 0),
    searchText TEXT NOT NULL,
    lines TEXT NOT NULL CHECK (json_type(lines) = 'array'),
    rawText TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL CHECK (date IS date(date)),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 999999999),
    ${ENTRY_CLASSIFICATION_COLUMNS},
    note TEXT NOT NULL,
    receiptId TEXT REFERENCES receipts,
    fixedRuleId TEXT REFERENCES fixedRules ON DELETE SET NULL,
    fixedMonth TEXT CHECK (fixedMonth LIKE '____-__'),
    importBatchId TEXT,
    importFingerprint TEXT,
    searchText TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    CHECK (fixedRuleId IS NULL OR fixedMonth IS NOT NULL)
  ) STRICT`,
  // The list order, then the columns that a search reads to reject an entry.
  'CREATE INDEX entriesByDate ON entries (date, createdAt, id, searchText, receiptId, categoryId)',
  // Covers every monthly and yearly total.
  'CREATE INDEX entryTotalsByDate ON entries (date, kind, purpose, categoryId, paymentMethodId, amount)',
  // Covers the totals by category.
  'CREATE INDEX entriesByCategory ON entries (categoryId, date, kind, purpose, amount)',
  'CREATE INDEX entriesByReceipt ON entries (receiptId) WHERE receiptId IS NOT NULL',
  'CREATE UNIQUE INDEX entriesByFixedRule ON entries (fixedRuleId, fixedMonth) WHERE fixedRuleId IS NOT NULL',
  'CREATE INDEX entriesByImportBatch ON entries (importBatchId) WHERE importBatchId IS NOT NULL',

  `CREATE TABLE accountMoves (
    id TEXT PRIMARY KEY,
    accountId TEXT NOT NULL REFERENCES accounts,
    date TEXT NOT NULL CHECK (date IS date(date)),
    amount INTEGER NOT NULL CHECK (amount <> 0),
    entryId TEXT UNIQUE REFERENCES entries ON DELETE CASCADE,
    transferId TEXT,
    memo TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    CHECK (entryId IS NULL OR transferId IS NULL)
  ) STRICT`,
  // Covers the balances.
  'CREATE INDEX accountMovesByAccount ON accountMoves (accountId, date, amount)',
  'CREATE INDEX accountMovesByTransfer ON accountMoves (transferId) WHERE transferId IS NOT NULL',

  `CREATE TABLE fridgeItems (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    quantity REAL NOT NULL CHECK (quantity > 0),
    unit TEXT NOT NULL,
    price INTEGER CHECK (price >= 0),
    purchasedOn TEXT NOT NULL CHECK (purchasedOn IS date(purchasedOn)),
    bestBefore TEXT NOT NULL CHECK (bestBefore IS date(bestBefore)),
    location TEXT NOT NULL CHECK (location IN ('fridge', 'freezer', 'pantry')),
    status TEXT NOT NULL CHECK (status IN ('inStock', 'usedUp', 'discarded')),
    closedOn TEXT CHECK (closedOn IS date(closedOn)),
    receiptId TEXT REFERENCES receipts ON DELETE SET NULL,
    CHECK ((closedOn IS NULL) = (status = 'inStock'))
  ) STRICT`,
  'CREATE INDEX fridgeItemsByStatus ON fridgeItems (status, closedOn)',
  'CREATE INDEX fridgeItemsByClosedOn ON fridgeItems (closedOn) WHERE closedOn IS NOT NULL',
  'CREATE INDEX fridgeItemsByReceipt ON fridgeItems (receiptId) WHERE receiptId IS NOT NULL',

  `CREATE TABLE shelfLifeRules (
    keyword TEXT PRIMARY KEY CHECK (keyword <> ''),
    foodId TEXT NOT NULL,
    foodGroup TEXT NOT NULL,
    isFood INTEGER NOT NULL CHECK (isFood IN (0, 1)),
    days INTEGER NOT NULL CHECK (days >= 0),
    freezerDays INTEGER CHECK (freezerDays >= 0),
    location TEXT NOT NULL CHECK (location IN ('fridge', 'freezer', 'pantry')),
    icon TEXT NOT NULL,
    builtIn INTEGER NOT NULL CHECK (builtIn IN (0, 1))
  ) STRICT`,

  `CREATE TABLE shoppingItems (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    quantity TEXT NOT NULL,
    checked INTEGER NOT NULL CHECK (checked IN (0, 1)),
    createdAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE staples (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    defaultQuantity TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT`,
];
