export interface MessageRow {
  id: string;
  threadId: string;
  position: number;
  senderId: string;
  body: string;
  sentAt: Date;
}

declare module '../db/database' {
  interface Tables {
    messages: MessageRow;
  }
}
