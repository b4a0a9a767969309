// This module and joi are kept out of start-up. Access them only through loadValidation.

export { joiResolver } from '@hookform/resolvers/joi';

export { parseBackup } from '../lib/backup/reader';
export { FORM_SCHEMAS } from '../lib/schemas/forms';
