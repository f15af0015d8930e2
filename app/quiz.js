import { Quiz } from "../components/quiz/index.js";
import { useFirstQuiz } from "../hooks/useQuiz.js";

export default function FirstQuiz() {
  return <Quiz {...useFirstQuiz()} />;
}
