export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface CalendarAdapter {
  /**
   * Opens the system's event editor. Android does not report whether the user saved, so its result is always
   * `closed`. Rejects if the phone has no calendar app.
   */
  addEvent(event: CalendarEvent): Promise<'saved' | 'closed' | 'denied'>;
}
