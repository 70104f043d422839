/** Something that the operator has to put right. Its message is shown alone, without a stack. */
export class SetupError extends Error {}
