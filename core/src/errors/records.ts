export const recordErrors = {
  read_only: {
    status: 403,
    message: "Only the class's teachers and substitutes, and ministers, may record here.",
  },
  student_erased: { status: 410, message: 'That student has been erased.' },
  future_week: { status: 422, message: 'That week has not begun.' },
  not_on_roster: { status: 422, message: 'The student was in no class that week.' },
};
