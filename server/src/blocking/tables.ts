export interface BlockRow {
  blockerId: string;
  blockedId: string;
  createdAt: Date;
}

declare module '../db/database' {
  interface Tables {
    blocks: BlockRow;
  }
}
