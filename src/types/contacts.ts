export type EmergencyContact = {
    id: string;
    studentId?: string;
    name: string;
    relation: string;
    phone: string;
    notes?: string;
};

export type ContactRecords = { contacts: EmergencyContact };

export type ContactRoutes = { Contacts: undefined };
