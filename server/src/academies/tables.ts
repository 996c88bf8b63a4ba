export interface AcademyRow {
  id: string;
  ownerId: string;
  name: string;
  /** See `nameWordsOf`. */
  nameWords: string;
  description: string;
  lat: number;
  lng: number;
  cityId: string;
  timeZone: string;
  createdAt: Date;
}

declare module '../db/database' {
  interface Tables {
    academies: AcademyRow;
    follows: { academyId: string; athleteId: string; createdAt: Date };
    academyPhotos: { photoId: string; academyId: string; position: number };
    academyInstructors: { academyId: string; athleteId: string; position: number };
  }
}
