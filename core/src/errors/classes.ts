export const classErrors = {
  class_archived: { status: 409, message: 'That class is archived.' },
  class_has_students: { status: 409, message: "Move or archive the class's students first." },
};
