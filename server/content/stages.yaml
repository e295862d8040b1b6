- number: 1
  title: Starting from here
  summary: Money may be hard to get near at the moment, and you still answered 24 questions about it. This is a starting point, and the next step is a small one.
  min_total: 0

- number: 2
  title: Taking a look
  summary: You give money your attention some of the time, even when that takes effort. Short, regular looks are a good thing to build on from here.
  min_total: 20

- number: 3
  title: Finding a rhythm
  summary: Some helpful habits are there, and they come and go with the kind of week you’re having. The next step is to give one or two a regular time.
  min_total: 35

- number: 4
  title: Steadier ground
  summary: You do a good deal of what helps, a good deal of the time. There is room now to turn to the parts of money that get less of your attention.
  min_total: 50

- number: 5
  title: In your stride
  summary: Helpful habits are part of most of your weeks. From here, the work is making them easy to keep when life gets busy or something changes.
  min_total: 65

- number: 6
  title: Looking further ahead
  summary: Your habits are carrying a lot for you. There is still ground to cover in preparing for hard weeks and deciding what you want the years ahead to hold.
  min_total: 80
