export interface AcademyRow {
  id: string;
  ownerId: string;
  name: string;
  /** See `searchColumnsOf`. */
  nameWords: string;
  /** Its city, state and country. */
  regionIds: string[];
  description: string;
  lat: number;
  lng: number;
  cityId: string;
  timeZone: string;
  address: string;
  phone: string;
  link: string;
  dropInPrice: number | null;
  dropInCurrency: string | null;
  visitorNote: string;
  /** Whether its page opens for people who are not signed in. */
  isPublished: boolean;
  /** The member who has been offered the academy. */
  nextOwnerId: string | null;
  createdAt: Date;
}

declare module '../db/database' {
  interface Tables {
    academies: AcademyRow;
    follows: { academyId: string; athleteId: string; createdAt: Date };
    academyPhotos: { photoId: string; academyId: string; position: number };
    academyInstructors: { academyId: string; athleteId: string; position: number; isAccepted: boolean };
  }
}
