import Guide from './Guide';

export default { everyone: { Guide } };
