import Joi from 'joi';

export const MAX_TEXT_ANSWER_LENGTH = 2000;

export const answerFormSchema = Joi.object({
  answers: Joi.array().items(
    Joi.string().allow('').max(MAX_TEXT_ANSWER_LENGTH),
    Joi.number().strict(),
  ),
}).unknown();
