import { Redirect } from "expo-router";
import { Quiz } from "../components/quiz/index.js";
import { useRetakenQuiz } from "../hooks/useQuiz.js";

export default function RetakenQuiz() {
  const { isLocked, ...quiz } = useRetakenQuiz();
  return isLocked ? <Redirect href="/paywall" /> : <Quiz {...quiz} />;
}
